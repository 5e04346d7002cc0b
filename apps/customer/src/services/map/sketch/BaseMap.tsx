import { tileSvg, type MapTile } from '@hantar/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { SvgXml, Text } from 'react-native-svg';
import { useTheme } from '../../../theme/index.ts';
import type { Camera } from '../camera.ts';
import type { SurfaceProps } from '../engine.ts';
import { LABEL_FONTS, placeLabels } from '../labels.ts';
import { useTilesInView } from '../tiles.ts';

interface BaseMapProps extends Pick<SurfaceProps, 'viewport' | 'keepClear'> {
  pack: string;
  camera: Camera;
}

/** The pack's land, roads and names. */
export const BaseMap = memo(function BaseMap({ pack, camera, viewport, keepClear }: BaseMapProps) {
  const { colors } = useTheme();
  const tiles = useTilesInView(pack, camera, viewport);
  const labels = tiles.flatMap(({ tile }) => tile.labels);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {tiles.map(({ key, address, tile, x, y, size }) => (
        <View key={key} testID="map-tile" style={{ position: 'absolute', left: x, top: y }}>
          {/* The extra point hides the seam. */}
          <Tile tile={tile} zoom={address.z} size={size + 1} />
        </View>
      ))}
      <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
        {placeLabels(labels, keepClear, camera, viewport).map(
          ({ key, name, kind, angle, x, y }) => (
            <Text
              key={key}
              transform={`translate(${x} ${y}) rotate(${angle})`}
              textAnchor="middle"
              alignmentBaseline="middle"
              fontFamily="sans-serif"
              fill={colors.textSecondary}
              {...LABEL_FONTS[kind]}
            >
              {name}
            </Text>
          ),
        )}
      </Svg>
    </View>
  );
});

function Tile({ tile, zoom, size }: { tile: MapTile; zoom: number; size: number }): ReactElement {
  const colors = useTheme().colors.map;
  return <SvgXml xml={tileSvg(tile, zoom, colors).text} width={size} height={size} />;
}
