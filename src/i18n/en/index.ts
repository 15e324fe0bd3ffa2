import { about } from './about';
import { air } from './air';
import { common } from './common';
import { feedback } from './feedback';
import { lots } from './lots';
import { more } from './more';
import { news } from './news';
import { notificationChannels } from './notificationChannels';
import { notifications } from './notifications';
import { places } from './places';
import { trip } from './trip';
import { vanpools } from './vanpools';

export const en = {
  about,
  air,
  common,
  feedback,
  lots,
  more,
  news,
  notificationChannels,
  notifications,
  places,
  trip,
  vanpools,
};
