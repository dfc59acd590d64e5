/** A night-time doorway as SVG, 800 by 600. The same subject always gives the same picture. */
export function drawScene(subject: string, width = 800): string {
    const hue = (subject.length * 47) % 360
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 800 600"><rect width="800" height="600" fill="#232b3d"/><rect y="480" width="800" height="120" fill="#11151f"/><rect x="300" y="180" width="200" height="300" fill="hsl(${hue},35%,40%)"/></svg>`
}
