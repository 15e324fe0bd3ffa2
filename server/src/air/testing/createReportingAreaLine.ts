export const TEST_AREA = { name: 'Alder Falls', stateCode: 'VA' };

/** In the order of the file's 17 fields. */
const DEFAULT_FIELDS = {
  issueDate: '07/14/26',
  validDate: '07/15/26',
  time: '',
  zone: 'EDT',
  sequence: '1',
  type: 'F',
  primary: 'Y',
  area: TEST_AREA.name,
  state: TEST_AREA.stateCode,
  latitude: '39.0000',
  longitude: '-78.0000',
  pollutant: 'OZONE',
  aqi: '84',
  category: 'Moderate',
  actionDay: 'No',
  discussion: '',
  agency: 'Valley Air District',
};

export type ReportingAreaFields = Partial<typeof DEFAULT_FIELDS>;

export function createReportingAreaLine(fields: ReportingAreaFields = {}): string {
  return Object.values({ ...DEFAULT_FIELDS, ...fields }).join('|');
}
