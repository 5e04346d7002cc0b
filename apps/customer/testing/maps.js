// Takes the place of react-native-maps. A test makes the map ready with the `mapReady` event.

import { Component, createElement } from 'react';

export const PROVIDER_GOOGLE = 'google';
export const Polyline = 'Polyline';

export class Marker extends Component {
  redraw() {}
  render() {
    return createElement('Marker', this.props);
  }
}

export default class MapView extends Component {
  camera = this.props.initialCamera;
  scheme = this.props.userInterfaceStyle;
  isReady = false;

  setCamera(camera) {
    if (!this.isReady) throw new Error('The map drops a move that comes before it is ready.');
    this.camera = camera;
  }

  animateCamera(camera) {
    this.setCamera(camera);
  }

  async getCamera() {
    return this.camera;
  }

  render() {
    const { mapPadding, userInterfaceStyle, onMapReady } = this.props;
    if (mapPadding && !this.isReady) throw new Error('The map is padded before it is ready.');
    if (userInterfaceStyle !== this.scheme) throw new Error('The map reads its scheme once.');
    return createElement('MapView', {
      ...this.props,
      onMapReady: () => {
        this.isReady = true;
        onMapReady();
      },
    });
  }
}
