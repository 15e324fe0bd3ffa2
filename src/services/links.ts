import type { Coordinate } from '../lib/coordinate';

/** Each method rejects when no installed app handles the request. */
export interface LinkService {
  openUrl(url: string): Promise<void>;
  openMapLocation(coordinate: Coordinate, label: string): Promise<void>;
  openDrivingDirections(destination: Coordinate): Promise<void>;
  openSettings(): Promise<void>;
  share(content: { title: string; message: string }): Promise<void>;
}
