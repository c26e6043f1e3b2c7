export const MAP_COLORS = {
  sea: '#0A1522',
  graticule: '#16263A',
  land: '#29323E',
  coast: '#435060',
  river: '#3D5670',
  range: '#1AB8FF',
  rangeHighlight: '#8FDEFF',
  landLabel: '#C3CCD8',
  waterLabel: '#9CC3DE',
  townLabel: '#F2F5F8',
};
