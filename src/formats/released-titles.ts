/**
 * The column titles of release 1's exports, by which Import knows our own files. They never change:
 * a later release only adds columns after them, and further sheets.
 */
export const RELEASED_TITLES = {
  csv: 'batch_id,batch_name,style,method,stage,reading_time,sg,temp_c,role,note,og,fg,abv,attenuation'.split(
    ',',
  ),
  // prettier-ignore
  batches: [
    'Name', 'Style', 'Method', 'Stage', 'Brew date', 'Volume (L)', 'Target OG', 'OG', 'FG',
    'ABV (%)', 'Attenuation (%)', 'Days in tank',
    'Mash', 'Sparge', 'Boil', 'Chill', 'Pitch', 'Clean', 'Time zone',
    'Packaged', 'Container', 'Count', 'Priming', 'Priming sugar (g)', 'Ready', 'Packaging notes',
    'Notes', 'Mash note', 'Sparge note', 'Boil note', 'Chill note', 'Pitch note', 'Clean note',
    'Batch ID',
  ],
  readings: ['Batch', 'Time', 'Time zone', 'SG', 'Temperature (°C)', 'Marker', 'Note', 'Batch ID'],
};

export const RELEASED_SHEETS = ['Batches', 'Readings'] as const;
