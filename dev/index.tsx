// The entry of a dev build on a phone.
import { createPhoneServices } from '@gistling/mobile/src/lib/phone/phoneServices';
import { startDevApp } from './startDevApp';

startDevApp(createPhoneServices());
