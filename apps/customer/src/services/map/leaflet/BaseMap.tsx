import { useEffect, useState, type ReactElement } from 'react';
import { useTheme } from '../../../theme/index.ts';
import { onOnlineChange } from '../../server/connection.ts';
import type { SurfaceProps } from '../engine.ts';
import { LABEL_FONTS, placeLabels } from '../labels.ts';
import { useTilesInView } from '../tiles.ts';
import { useLeaflet } from './context.ts';
import { cameraOf } from './create-map.ts';
import { Marker } from './Marker.tsx';
import { PackLayer } from './tile-layer.ts';

interface BaseMapProps extends Pick<SurfaceProps, 'viewport' | 'keepClear'> {
  pack: string;
}

/** The pack's land and roads, and over them its names, which are laid out for the whole view. */
export function BaseMap({ pack, viewport, keepClear }: BaseMapProps): ReactElement[] {
  const { map } = useLeaflet();
  const colors = useTheme().colors.map;
  const [camera, setCamera] = useState(() => cameraOf(map));

  useEffect(() => {
    const layer = new PackLayer(pack, colors).addTo(map);
    const mend = (): void => layer.mend();
    map.on('moveend', mend);
    const stopWatching = onOnlineChange((online) => online && mend());
    return () => {
      stopWatching();
      map.off('moveend', mend);
      layer.remove();
    };
  }, [map, pack, colors]);

  useEffect(() => {
    const settle = (): void => setCamera(cameraOf(map));
    map.on('moveend', settle);
    return () => void map.off('moveend', settle);
  }, [map]);

  const labels = useTilesInView(pack, camera, viewport).flatMap(({ tile }) => tile.labels);
  return placeLabels(labels, keepClear, camera, viewport).map(
    ({ key, name, kind, angle, lat, lng }) => (
      <Marker key={key} at={{ lat, lng }} rotation={angle} width={0} height={0} layer={0}>
        <span className="hantar-map-label" data-name={name} style={LABEL_FONTS[kind]} />
      </Marker>
    ),
  );
}
