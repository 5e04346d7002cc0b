/** Where an import with no files finds them. */
export const OPEN_DATA = {
  osm: 'https://download.geofabrik.de/asia/malaysia-singapore-brunei-latest.osm.pbf',
  addresses: 'https://download.geonames.org/export/zip/SG.zip',
};

/** GeoNames publishes its postal codes with no header row. */
export const GEONAMES_LAYOUT = {
  opening: /^[A-Z]{2}\t\d+(\t[^\t\n]*){10}(\n|$)/,
  delimiter: '\t',
  cells: ['country', 'postal code', 'road', '', '', '', '', '', '', 'latitude', 'longitude', ''],
};
