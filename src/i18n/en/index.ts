import { air } from './air';
import { common } from './common';
import { lots } from './lots';
import { more } from './more';
import { news } from './news';
import { notificationChannels } from './notificationChannels';
import { places } from './places';
import { trip } from './trip';

export const en = { air, common, lots, more, news, notificationChannels, places, trip };
