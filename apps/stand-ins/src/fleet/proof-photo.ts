import { constants } from 'node:zlib';
import { PNG } from 'pngjs';

const WIDTH = 320;
const HEIGHT = 240;

type Block = [colour: number, left: number, top: number, width: number, height: number];

const DOORS = [0x8a5a3c, 0x35566e, 0x4d6b50, 0x7d3b3b, 0x55505c];
const WALLS = [0xece5d8, 0xdfe6ea, 0xefe0d5];

/** A parcel outside a flat's door, back to front. Each stop has its own colours. */
function sceneFor(seq: number): Block[] {
  const door = DOORS[seq % DOORS.length] ?? 0;
  const parcel = 96 + ((seq * 23) % 48);
  return [
    [WALLS[seq % WALLS.length] ?? 0, 0, 0, WIDTH, HEIGHT],
    [0xb9b4ab, 0, 176, WIDTH, 64],
    [0x9b968d, 0, 170, WIDTH, 6],
    [0xfaf8f4, 88, 0, 144, 176],
    [door, 96, 0, 128, 176],
    [door + 0x101010, 110, 12, 100, 60],
    [door + 0x101010, 110, 100, 100, 60],
    [0xd9c27a, 196, 82, 22, 6],
    [0xfaf8f4, 246, 44, 16, 24],
    [0x5b5750, 92, 182, 136, 40],
    [0xc08f55, parcel, 146, 84, 64],
    [0xd9ab70, parcel, 134, 84, 14],
    [0xd62828, parcel + 36, 134, 12, 76],
    [0xffffff, parcel + 54, 180, 24, 18],
  ];
}

/** A PNG in Base64, drawn here since a stand-in has no camera. */
export function drawProofPhoto(seq: number): string {
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  for (const [colour, left, top, width, height] of sceneFor(seq)) {
    const pixel = Buffer.from([colour >> 16, colour >> 8, colour, 0xff]);
    for (let y = top; y < top + height; y++) {
      image.data.fill(pixel, (y * WIDTH + left) * 4, (y * WIDTH + left + width) * 4);
    }
  }
  // The library's own strategy finds only runs of one byte, which flat colours do not have.
  const packing = { filterType: 0, deflateStrategy: constants.Z_DEFAULT_STRATEGY };
  return PNG.sync.write(image, packing).toString('base64');
}
