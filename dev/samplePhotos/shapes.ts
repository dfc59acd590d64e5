export function box(
    x: number,
    y: number,
    width: number,
    height: number,
    fill: string,
    radius = 0,
): string {
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`
}

export function disc(
    x: number,
    y: number,
    radius: number,
    fill: string,
): string {
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`
}

export function shape(path: string, fill: string): string {
    return `<path d="${path}" fill="${fill}"/>`
}

export function line(path: string, stroke: string, width: number): string {
    return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`
}

export function repeat(count: number, draw: (index: number) => string): string {
    return Array.from({ length: count }, (_, index) => draw(index)).join('')
}

/** A lamp, its beam, and the pool of light where that meets the ground. */
export function lamp(x: number, y: number): string {
    return [
        shape(`M${x - 20} ${y}h40L${x + 210} 500H${x - 210}z`, 'url(#beam)'),
        `<ellipse cx="${x}" cy="505" rx="290" ry="60" fill="url(#glow)" opacity=".55"/>`,
        disc(x, y + 4, 80, 'url(#glow)'),
        box(x - 26, y - 10, 52, 11, '#1b2233', 4),
        box(x - 20, y, 40, 6, '#fff3cf', 3),
    ].join('')
}

export function lampPost(x: number): string {
    return line(`M${x} 486V96q0-22 22-22h30`, '#39445e', 8) + lamp(x + 62, 80)
}

/** The plate that holds a checkpoint's tag. */
export function tagPlate(x: number, y: number): string {
    return (
        box(x - 13, y - 13, 26, 26, '#e9eefb', 5) +
        disc(x, y, 8, '#2450c8') +
        disc(x, y, 3, '#e9eefb')
    )
}

export function bollard(x: number): string {
    return box(x, 446, 18, 78, '#e0b02f', 8) + box(x, 464, 18, 10, '#1b2233')
}

export function wall(fill: string): string {
    return [
        box(0, 110, 800, 370, fill),
        repeat(13, (row) => box(0, 136 + row * 27, 800, 2, '#0000001f')),
        box(0, 100, 800, 14, '#1b2233'),
    ].join('')
}
