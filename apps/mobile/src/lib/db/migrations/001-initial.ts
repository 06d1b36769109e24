// Format 1. A released migration never changes; a later change is a new numbered file.
export const initial = `
CREATE TABLE documents (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  source_type TEXT NOT NULL,
  source_url TEXT,
  original_file_path TEXT,
  picture_paths TEXT NOT NULL,
  markdown_ranges TEXT NOT NULL,
  unread_pages TEXT NOT NULL,
  word_count INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  text TEXT NOT NULL
);
-- Holds all that the Library lists, so that listing touches no page with text on it.
CREATE INDEX library ON documents (id, title, source_type, word_count, created_at);

CREATE TABLE summaries (
  id TEXT PRIMARY KEY NOT NULL,
  document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
  length TEXT NOT NULL,
  content TEXT NOT NULL,
  sections TEXT NOT NULL,
  covered_words INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  UNIQUE (document_id, length)
);

CREATE TABLE quizzes (
  id TEXT PRIMARY KEY NOT NULL,
  document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
  question_count INTEGER NOT NULL,
  covered_words INTEGER NOT NULL,
  round TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  position INTEGER NOT NULL,
  UNIQUE (document_id, position)
);

CREATE TABLE quiz_questions (
  id TEXT PRIMARY KEY NOT NULL,
  quiz_id TEXT NOT NULL REFERENCES quizzes ON DELETE CASCADE,
  position INTEGER NOT NULL,
  prompt TEXT NOT NULL,
  options TEXT NOT NULL,
  correct_index INTEGER NOT NULL CHECK (correct_index BETWEEN 0 AND 3),
  explanation TEXT NOT NULL,
  source TEXT NOT NULL,
  UNIQUE (quiz_id, position)
);

CREATE TABLE quiz_attempts (
  id TEXT PRIMARY KEY NOT NULL,
  quiz_id TEXT NOT NULL REFERENCES quizzes ON DELETE CASCADE,
  answers TEXT NOT NULL,
  score INTEGER NOT NULL,
  finished_at INTEGER NOT NULL
);
CREATE INDEX attempts_by_quiz ON quiz_attempts (quiz_id);

CREATE TABLE decks (
  document_id TEXT PRIMARY KEY NOT NULL REFERENCES documents ON DELETE CASCADE,
  covered_words INTEGER NOT NULL
);

CREATE TABLE flashcards (
  id TEXT PRIMARY KEY NOT NULL,
  document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
  position INTEGER NOT NULL,
  front TEXT NOT NULL,
  back TEXT NOT NULL,
  source TEXT,
  ai_generated INTEGER NOT NULL,
  status TEXT NOT NULL,
  last_reviewed_at INTEGER,
  due_at INTEGER,
  memory TEXT
);
CREATE INDEX cards_by_document ON flashcards (document_id, status, due_at);

CREATE TABLE chat_messages (
  id TEXT PRIMARY KEY NOT NULL,
  document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
  position INTEGER NOT NULL,
  role TEXT NOT NULL,
  content TEXT NOT NULL,
  state TEXT NOT NULL,
  grounding TEXT,
  sources TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  UNIQUE (document_id, position)
);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY NOT NULL CHECK (id = 1),
  notice_seen INTEGER NOT NULL,
  privacy_accepted INTEGER NOT NULL,
  install_id TEXT NOT NULL,
  is_premium INTEGER NOT NULL,
  ai_usage_date TEXT NOT NULL,
  ai_usage_count INTEGER NOT NULL,
  library_sort TEXT NOT NULL
);

CREATE TABLE sent_requests (
  id INTEGER PRIMARY KEY NOT NULL,
  sent_at INTEGER NOT NULL,
  route TEXT NOT NULL,
  amount INTEGER NOT NULL,
  outcome TEXT NOT NULL
);

CREATE TABLE drafts (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  source_type TEXT NOT NULL,
  source_url TEXT,
  original_file_path TEXT,
  picture_paths TEXT NOT NULL,
  held_pages TEXT NOT NULL,
  blank_pages TEXT NOT NULL
);

CREATE TABLE draft_sections (
  id TEXT PRIMARY KEY NOT NULL,
  draft_id TEXT NOT NULL REFERENCES drafts ON DELETE CASCADE,
  position INTEGER NOT NULL,
  unread_page INTEGER,
  is_markdown INTEGER NOT NULL,
  word_count INTEGER NOT NULL,
  gap TEXT NOT NULL,
  text TEXT NOT NULL,
  UNIQUE (draft_id, position)
);
`;
