import { api, decodeLine, type Order } from '@hantar/core';
import { useEffect } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useApi } from '../../services/data/queries.ts';
import { fitCamera, loadTilesAhead, useMapPack } from '../../services/map/index.ts';
import { sizes, useIsWide } from '../../theme/index.ts';
import { useMapInsets } from './use-map-insets.ts';

/** Draws nothing, and fetches the route and the tiles with which a new order's Tracking opens. */
export function TrackingAhead({ order: { id, stops } }: { order: Order }): null {
  const legs = useApi(api.orders.route, { params: { id } }).data?.legs;
  const pack = useMapPack()?.id;
  const screen = useWindowDimensions();
  const { height } = screen;
  const width = screen.width - (useIsWide() ? sizes.panel : 0);
  const insets = useMapInsets(height);

  useEffect(() => {
    // A phone's map may be Google's, which has tiles of its own.
    if (Platform.OS !== 'web' || !legs || !pack) return;
    const viewport = { width, height, ...insets };
    const points = [...stops, ...legs.flatMap(({ line }) => decodeLine(line))];
    loadTilesAhead(pack, fitCamera(points, viewport), viewport);
  }, [stops, legs, pack, width, height, insets]);
  return null;
}
