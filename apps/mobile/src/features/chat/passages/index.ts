export { choosePassages } from './choosePassages';
export { indexPassages, type PassageIndex } from './passageIndex';
