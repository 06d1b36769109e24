// The tray of photographed pages. It is part of the draft, so the pictures outlast a restart.
import { MAX_PAGES, type Progress } from '@gistling/shared';
import { randomUUID } from 'expo-crypto';
import {
  asCleanJpeg,
  CAMERA_DENIED,
  pickPictures,
  picturesLeftWaiting,
  type Picture,
} from '../../lib/pickers';
import { asProblem, Problem } from '../../lib/Problem';
import { namePages } from '../../lib/wording';
import { folderOf, type Original } from '../documents/originals';
import type { Runtime } from '../runtime/runtime';
import { toastShown } from '../toast/toastSlice';
import { beginDraft, discardDraft, isInTray } from './draft';
import { readDraft, updateDraft, type Draft } from './draftSql';
import { recognitionSlot } from './recognition';

const TOO_MANY = new Problem(`A document can have at most ${MAX_PAGES} pages.`);

interface Adding {
  source: 'scan' | 'image';
  /** The tray to add to; without one, a new draft begins. */
  tray?: Draft;
  /** The path of the picture that the new one replaces. */
  retake?: string;
}

interface Watch {
  signal: AbortSignal;
  onProgress: (pictures: Progress) => void;
}

const roomFor = ({ tray, retake }: Adding): number =>
  retake ? 1 : MAX_PAGES - (tray?.picturePaths.length ?? 0);

/** Changes the tray's list of pictures, and its files to match. A tray that is gone stays gone. */
function changePictures(
  { database, files, gate, changeOriginals }: Runtime,
  id: string,
  change: (paths: string[]) => string[],
  added?: Original,
): Promise<void> {
  return changeOriginals(async () => {
    const tray = await database.read(readDraft);
    if (tray?.id !== id) return;
    const picturePaths = change(tray.picturePaths);
    if (added && picturePaths.includes(added.path)) await files.write(added.path, added.bytes);
    await database.write((sql) => updateDraft(sql, id, () => ({ picturePaths })));
    for (const path of tray.picturePaths)
      if (!picturePaths.includes(path)) await files.remove(path);
    gate.dismiss(recognitionSlot(id));
  });
}

function storePicture(
  runtime: Runtime,
  id: string,
  bytes: Uint8Array,
  { source, retake }: Adding,
  begins: boolean,
): Promise<void> {
  const path = `${folderOf(id)}/${randomUUID()}.jpg`;
  const withIt = (paths: string[]): string[] =>
    retake ? paths.map((old) => (old === retake ? path : old)) : [...paths, path];
  return begins
    ? beginDraft(runtime, { id, sourceType: source, picturePaths: [path] }, [], { path, bytes })
    : changePictures(runtime, id, withIt, { path, bytes });
}

/** A picture that cannot be used is left out and named; the others still reach the tray. */
async function keepPictures(
  runtime: Runtime,
  pictures: Picture[],
  adding: Adding,
  watch?: Watch,
): Promise<void> {
  const id = adding.tray?.id ?? randomUUID();
  const refused = new Map<number, Problem>();
  try {
    if (pictures.length > roomFor(adding)) throw TOO_MANY;
    for (const [done, picture] of pictures.entries()) {
      watch?.onProgress({ done, total: pictures.length });
      const cleaned = await asCleanJpeg(runtime.files, picture).catch(asProblem);
      if (watch?.signal.aborted) return;
      if (cleaned instanceof Problem) refused.set(done + 1, cleaned);
      else await storePicture(runtime, id, cleaned, adding, !adding.tray && done === refused.size);
    }
  } finally {
    await runtime.files.clearTemporary();
  }

  const [cause] = refused.values();
  if (!cause) return;
  if (refused.size === pictures.length) throw cause;
  const message = `Left out of those you chose: ${namePages([...refused.keys()]).toLowerCase()}. ${cause.message}`;
  runtime.store.dispatch(toastShown({ kind: 'problem', message }));
}

/**
 * Opens the camera or the photo library and puts what was chosen in the tray. False if nothing was.
 */
export async function addPictures(
  runtime: Runtime,
  adding: Adding,
  watch: Watch,
): Promise<boolean> {
  const scanning = adding.source === 'scan';
  if (scanning && !(await runtime.camera.request())) throw CAMERA_DENIED;
  const pictures = await pickPictures(scanning ? 'camera' : 'photos', roomFor(adding));
  await keepPictures(runtime, pictures, adding, watch);
  return pictures.length > 0;
}

/** At start: puts a photo that the last run never received into the tray. */
export async function keepWaitingPictures(runtime: Runtime): Promise<void> {
  const pictures = await picturesLeftWaiting();
  if (pictures.length === 0) return;
  const tray = (await runtime.database.read(readDraft)) ?? undefined;
  if (!tray || isInTray(tray)) await keepPictures(runtime, pictures, { source: 'scan', tray });
}

export function removePicture(runtime: Runtime, tray: Draft, path: string): Promise<void> {
  if (tray.picturePaths.length === 1) return discardDraft(runtime);
  return changePictures(runtime, tray.id, (paths) => paths.filter((other) => other !== path));
}

export function movePicture(
  runtime: Runtime,
  tray: Draft,
  path: string,
  to: number,
): Promise<void> {
  return changePictures(runtime, tray.id, (paths) => {
    if (!paths.includes(path)) return paths;
    const others = paths.filter((other) => other !== path);
    return [...others.slice(0, to), path, ...others.slice(to)];
  });
}
