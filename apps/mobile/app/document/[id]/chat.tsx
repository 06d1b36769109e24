export { ChatTab as default } from '../../../src/components/chat/ChatTab';
