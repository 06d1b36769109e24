// What a thread of the reader pool runs.
export { readPage as default } from './reading/readPage';
