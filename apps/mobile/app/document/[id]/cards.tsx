export { CardsTab as default } from '../../../src/components/cards/CardsTab';
