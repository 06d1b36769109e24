// What a page shows besides its text.
import type { Artwork, Shape } from '../geometry';
import { multiply, type Matrix } from './matrix';

/** A chart has thousands, and none of them is a bullet or a fraction bar. */
const MOST_SHAPES = 400;
const BOX_LENGTH = 16;

/** The upright box around the unit square as `matrix` maps it. */
function shapeOf([a, b, c, d, x, y]: Matrix): Shape {
  return {
    left: x + Math.min(0, a) + Math.min(0, c),
    right: x + Math.max(0, a) + Math.max(0, c),
    middle: y + (b + d) / 2,
    height: Math.abs(b) + Math.abs(d),
  };
}

export class ArtworkCollector implements Artwork {
  pictureShare = 0;
  pathLength = 0;
  readonly rules: Shape[] = [];
  readonly dots: Shape[] = [];

  constructor(
    private readonly page: { width: number; height: number },
    private readonly onRule: (rule: Shape) => void,
  ) {}

  /** A picture fills the unit square. Some programs draw their rules as one. */
  addPicture(matrix: Matrix): void {
    const shape = shapeOf(matrix);
    this.pictureShare +=
      ((shape.right - shape.left) * shape.height) / (this.page.width * this.page.height);
    this.sort(shape);
  }

  addPath(length: number, bounds: ArrayLike<number>, matrix: Matrix): void {
    const [left = 0, bottom = 0, right = 0, top = 0] = [bounds[0], bounds[1], bounds[2], bounds[3]];
    const shape = shapeOf(multiply(matrix, [right - left, 0, 0, top - bottom, left, bottom]));
    // Rules and boxes do not count, nor do a printer's marks at the very edge.
    if (length > BOX_LENGTH && Math.abs(shape.middle / this.page.height - 0.5) < 0.42)
      this.pathLength += length;
    this.sort(shape);
  }

  private sort(shape: Shape): void {
    const width = shape.right - shape.left;
    const unit = this.page.height / 100;
    if (shape.height < 0.4 * unit && width > 4 * shape.height) {
      if (this.rules.length < MOST_SHAPES) this.rules.push(shape);
      this.onRule(shape);
    } else if (width < 2 * unit && Math.abs(width - shape.height) < 0.2 * width) {
      if (this.dots.length < MOST_SHAPES) this.dots.push(shape);
    }
  }
}
