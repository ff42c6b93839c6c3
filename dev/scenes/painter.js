export const formatHsl = (hue, saturation, lightness) =>
  `hsl(${hue} ${saturation}% ${lightness}%)`;

/** The numbers from `start` to `end`, inclusive, `step` apart. */
export const createRange = (start, end, step) =>
  Array.from(
    {length: Math.floor((end - start) / step + 1e-6) + 1},
    (_, index) => start + index * step,
  );

/** Drawing primitives. A box is `[x, y, width, height]`, a path SVG path data. */
export class Painter {
  constructor(context) {
    this.context = context;
    this.seed = 20250314;
  }

  /** Seeded, so that a scene is the same at every zoom and in every run. */
  getRandom(min, max) {
    this.seed = (this.seed * 16807) % 2147483647;
    return min + (this.seed / 2147483647) * (max - min);
  }

  createGradient(line, colors) {
    return addColorStops(this.context.createLinearGradient(...line), colors);
  }

  createRadialGradient([x, y, radius], colors) {
    return addColorStops(
      this.context.createRadialGradient(x, y, 0, x, y, radius),
      colors,
    );
  }

  /** An array as `fill` is a gradient from top to bottom. */
  fillBox([x, y, width, height], fill, radius = 0) {
    const path = new Path2D();
    path.roundRect(x, y, width, height, radius);
    this.fillPath(
      path,
      Array.isArray(fill)
        ? this.createGradient([x, y, x, y + height], fill)
        : fill,
    );
  }

  fillEllipse([x, y, radiusX, radiusY = radiusX, rotation = 0], fill) {
    const path = new Path2D();
    path.ellipse(x, y, radiusX, radiusY, rotation, 0, 2 * Math.PI);
    this.fillPath(path, fill);
  }

  fillPath(path, fill) {
    this.context.fillStyle = fill;
    this.context.fill(new Path2D(path));
  }

  strokePath(path, strokeStyle, lineWidth, lineCap = 'round') {
    Object.assign(this.context, {
      strokeStyle,
      lineWidth,
      lineCap,
      lineJoin: 'round',
    });
    this.context.stroke(new Path2D(path));
  }

  drawText(text, [x, y], size, fillStyle) {
    Object.assign(this.context, {
      fillStyle,
      font: `bold ${size}px sans-serif`,
      textAlign: 'center',
    });
    this.context.fillText(text, x, y);
  }

  /** An ellipse that fades out from `color`, given as #rrggbbaa. */
  drawGlow([x, y, radiusX, radiusY = radiusX], color) {
    this.drawTransformed([radiusX, 0, 0, radiusY, x, y], () => {
      const colors = [color, `${color.slice(0, 7)}00`];
      this.fillEllipse([0, 0, 1], this.createRadialGradient([0, 0, 1], colors));
    });
  }

  drawSpeckles([x, y, width, height], count, maxRadius, colors) {
    for (let index = 0; index < count; index += 1) {
      const radius = this.getRandom(0.3, 1) * maxRadius;
      const center = [
        x + this.getRandom(0, width),
        y + this.getRandom(0, height),
      ];
      this.fillEllipse(
        [...center, radius, radius * 0.65],
        colors[index % colors.length],
      );
    }
  }

  /** A tube lit from the upper left, as strokes that narrow and brighten. */
  drawPipe(path, width, [hue, saturation, darkest, lightest]) {
    for (const ratio of createRange(0, 1, 1 / 14)) {
      const offset = -ratio * width * 0.16;
      const lightness =
        darkest + (lightest - darkest) * Math.sin((ratio * Math.PI) / 2);
      this.drawTransformed([1, 0, 0, 1, offset, offset / 2], () =>
        this.strokePath(
          path,
          formatHsl(hue, saturation, lightness),
          width * (1 - ratio * 0.88),
          'butt',
        ),
      );
    }
  }

  drawShadowedPipe(path, width, material) {
    this.drawShadowed(6 + width / 3, () =>
      this.strokePath(path, '#222', width - 1, 'butt'),
    );
    this.drawPipe(path, width, material);
  }

  drawShadowed(distance, draw, shadowColor = '#00000070') {
    // Shadows ignore the transform, so they are scaled here.
    const size = distance * this.context.getTransform().a;
    this.context.save();
    Object.assign(this.context, {
      shadowColor,
      shadowBlur: size,
      shadowOffsetX: size * 0.6,
      shadowOffsetY: size * 0.8,
    });
    draw();
    this.context.restore();
  }

  drawTransformed(matrix, draw) {
    this.context.save();
    this.context.transform(...matrix);
    draw();
    this.context.restore();
  }
}

function addColorStops(gradient, colors) {
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  return gradient;
}
