import type { ColumnAliases } from '../../tabular/columnNames.ts';
import { COORDINATE_ALIASES } from '../../tabular/coordinates.ts';
import type { ImportField } from './importFields.ts';

const splitWords = (text: string) => text.trim().split(/\s+/);

/**
 * Includes the abbreviations of state inventories and the 10-character names of shapefiles.
 * OBJECTID and FID are not ids: a GIS renumbers them on each export.
 */
export const LOT_COLUMN_ALIASES: ColumnAliases<ImportField> = {
  ...COORDINATE_ALIASES,
  id: splitWords('lotid id facilityid faclid siteid lotnumber lotcode'),
  name: splitWords(`
    lotname name facilityname faclname facname sitename parkandride parkandridename locationname
    lot facility site title town city municipality`),
  intersection: splitWords(`
    nearestintersection intersection crossstreets location lotlocation primaryroute
    crplprmyrtename address streetaddress siteaddress mainstreet street`),
  crossStreet: splitWords('crossstreet crossroad crpllotlocname'),
  spaces: splitWords(`
    spaces totalspaces parkingspaces numberofspaces numspaces noofspaces ofspaces spacecount
    totalspace capacity lotcapacity totalcapacity crpllotcpcy stalls totalstalls`),
  lighted: splitWords('lighted lighting lights lit islighted haslighting arealit arealitdesc'),
  bikeRacks: splitWords('bikeracks bikerack bicycleracks bicyclerack racks bikeparking'),
  bikeLockers: splitWords('bikelockers bikelocker bicyclelockers bikelocke lockers'),
  bikeNotes: splitWords('bikenotes bicyclenotes bikefacilities bikeaccommodations'),
  notes: splitWords('notes note comments comment remarks description directions crpldrtntxt'),
  active: splitWords('active isactive status lotstatus open'),
};
