import { ROUTE_LINES } from './routeLines';
import { convertToCoordinate, type Point } from '../terrain/localPlane';
import { computeElevation } from '../terrain/terrainModel';

function formatTrackPoint(point: Point): string {
  const { lat, lon } = convertToCoordinate(point);
  const elevation = computeElevation(...point).toFixed(1);
  return `      <trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"><ele>${elevation}</ele></trkpt>`;
}

/** Returns each area's GPX document, with the path that it has in the content directory. */
export function formatRouteFiles(): { filePath: string; gpx: string }[] {
  return ROUTE_LINES.map(({ areaId, line, isOutAndBack }) => {
    const points = isOutAndBack ? [...line, ...line.slice(0, -1).reverse()] : line;
    const gpx = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Yamabiko" xmlns="http://www.topografix.com/GPX/1/1">
  <trk>
    <name>${areaId}</name>
    <desc>Schematic sample route. Not for navigation.</desc>
    <trkseg>
${points.map(formatTrackPoint).join('\n')}
    </trkseg>
  </trk>
</gpx>
`;
    return { filePath: `routes/${areaId}.gpx`, gpx };
  });
}
