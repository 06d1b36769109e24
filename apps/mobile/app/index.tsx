export { HomeScreen as default } from '../src/components/library/HomeScreen';
