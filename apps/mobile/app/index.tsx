export { OpeningScreen as default } from '../src/components/library/OpeningScreen';
