export { ReopenedNotice as default } from '../src/components/privacy/ReopenedNotice';
