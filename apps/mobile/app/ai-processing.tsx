export { AiExplanationScreen as default } from '../src/components/privacy/AiExplanationScreen';
