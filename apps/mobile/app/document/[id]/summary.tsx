export { SummaryTab as default } from '../../../src/components/summary/SummaryTab';
