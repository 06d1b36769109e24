export { ReviewScreen as default } from '../../src/components/import/ReviewScreen';
