export { TrayScreen as default } from '../../src/components/import/TrayScreen';
