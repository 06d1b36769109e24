export { WebAddressScreen as default } from '../../src/components/import/WebAddressScreen';
