import {
    bollard,
    box,
    disc,
    lamp,
    lampPost,
    line,
    repeat,
    shape,
    tagPlate,
    wall,
} from './shapes.ts'

const STEEL = '#8794b0'
const DARK = '#1b2233'
const SHADE = '#00000033'
const LIT = '#f6d98f'

function gate(colour: string): string[] {
    return [
        shape('M250 480h300l170 120H80z', '#ffffff0d'),
        repeat(15, (bar) =>
            box(
                201 + bar * 28,
                222 + Math.abs(bar - 7) * 5,
                7,
                254 - Math.abs(bar - 7) * 5,
                STEEL,
                3,
            ),
        ),
        box(180, 282, 440, 10, STEEL),
        box(180, 448, 440, 10, STEEL),
        box(340, 328, 120, 70, colour, 6),
        box(360, 348, 80, 9, '#ffffffd9', 4),
        box(374, 369, 52, 9, '#ffffff99', 4),
        repeat(
            2,
            (side) =>
                box(110 + side * 510, 220, 70, 264, '#5b6580') +
                box(102 + side * 510, 206, 86, 16, '#75809c', 3),
        ),
        box(0, 330, 110, 152, '#3d4761'),
        box(690, 330, 110, 152, '#3d4761'),
        tagPlate(655, 340),
        lampPost(250),
    ]
}

function fence(colour: string): string[] {
    return [
        box(470, 350, 300, 130, colour),
        repeat(14, (rib) => box(482 + rib * 20, 358, 6, 114, SHADE)),
        repeat(42, (wire) =>
            line(
                `M${wire * 26 - 250} 240l240 240m0-240l-240 240`,
                '#8794b073',
                1.5,
            ),
        ),
        repeat(4, (post) =>
            line(`M${70 + post * 220} 484V236l18-40`, STEEL, 9),
        ),
        line('M0 240h800M0 218h800M0 202h800', STEEL, 2),
        shape('M400 300l42 72h-84z', '#e0b02f'),
        line('M400 326v20m0 13v1', DARK, 7),
        tagPlate(290, 350),
        lampPost(330),
    ]
}

function dock(colour: string): string[] {
    return [
        wall('#46516d'),
        box(218, 178, 364, 262, DARK),
        box(236, 196, 328, 244, colour),
        repeat(12, (slat) => box(236, 212 + slat * 19, 328, 3, SHADE)),
        repeat(4, (pane) => box(262 + pane * 74, 274, 54, 22, LIT, 8)),
        box(180, 438, 440, 46, '#2a3247'),
        repeat(11, (stripe) =>
            shape(`M${192 + stripe * 39} 438h20l-10 14h-20z`, '#e0b02f'),
        ),
        box(668, 412, 92, 74, '#9b7448'),
        box(682, 356, 66, 55, '#b48a58'),
        box(709, 356, 11, 130, '#ffffff33'),
        tagPlate(616, 340),
        lamp(400, 148),
        bollard(140),
        bollard(632),
    ]
}

function door(colour: string): string[] {
    return [
        wall('#5b4b52'),
        box(314, 204, 172, 276, DARK),
        box(324, 214, 152, 266, colour),
        box(366, 246, 68, 74, LIT, 4),
        box(338, 360, 124, 10, '#d5dbea', 5),
        box(324, 446, 152, 34, '#ffffff26'),
        box(296, 478, 208, 14, '#4a546e', 3),
        line('M640 112v356q0 12 16 12', '#2a3247', 14),
        box(100, 250, 120, 84, '#39445e', 4),
        repeat(5, (slat) => box(110, 261 + slat * 14, 100, 6, DARK)),
        tagPlate(524, 340),
        lamp(400, 166),
    ]
}

function lobby(colour: string): string[] {
    return [
        wall('#39445e'),
        box(110, 220, 580, 260, '#e9cf94'),
        repeat(
            3,
            (light) =>
                line(`M${230 + light * 170} 220v40`, DARK, 2) +
                disc(230 + light * 170, 268, 13, '#fffaf0'),
        ),
        box(500, 396, 160, 84, colour),
        box(492, 386, 176, 12, '#fffaf0', 3),
        box(160, 436, 40, 44, '#7a5a3c', 4),
        shape(
            'M180 440q-52-50-22-92q22 30 22 60q4-52 30-72q14 62-30 104',
            '#3f7a57',
        ),
        repeat(6, (post) => box(106 + post * 116, 220, 8, 260, DARK)),
        line('M400 306v172M342 304h116M388 370v44M412 370v44', DARK, 6),
        box(80, 190, 640, 32, colour, 4),
        tagPlate(730, 350),
        lamp(400, 152),
    ]
}

function carPark(colour: string): string[] {
    return [
        box(0, 420, 800, 60, '#2a3247'),
        repeat(5, (bay) =>
            line(
                `M${60 + bay * 170} 492l${(bay - 2) * 50} 100`,
                '#ffffff59',
                4,
            ),
        ),
        shape(
            'M232 492v-52q0-20 24-26l52-12l52-56h150q22 0 36 22l26 40q24 6 24 30v54z',
            colour,
        ),
        shape('M332 402l38-42h58v42zm110 0v-42h64q22 4 38 42z', '#b9cbe8'),
        box(232, 436, 22, 14, LIT, 4),
        repeat(
            2,
            (axle) =>
                disc(312 + axle * 206, 494, 34, '#0d1220') +
                disc(312 + axle * 206, 494, 15, STEEL),
        ),
        line('M690 486V270', STEEL, 7),
        box(654, 210, 72, 72, '#2450c8', 10),
        line('M679 266v-40h14a12 12 0 0 1 0 25h-14', '#ffffff', 8),
        tagPlate(690, 360),
        lampPost(330),
    ]
}

function plant(colour: string): string[] {
    return [
        line('M450 350h70v-90h50v50', STEEL, 14),
        repeat(2, (leg) => box(170 + leg * 200, 420, 34, 64, '#39445e')),
        box(110, 280, 360, 160, colour, 76),
        box(160, 300, 260, 16, '#ffffff33', 8),
        repeat(2, (band) => box(182 + band * 200, 280, 10, 160, SHADE)),
        box(266, 260, 48, 22, STEEL, 4),
        box(530, 306, 180, 178, '#66718d', 6),
        repeat(5, (slat) => box(548, 408 + slat * 13, 144, 5, DARK)),
        shape('M590 326l32 56h-64z', '#e0b02f'),
        line('M593 346l-8 15h10l-7 14', DARK, 3),
        tagPlate(670, 356),
        lampPost(330),
    ]
}

/** Each drawing, with the words in a checkpoint's name that call for it. */
export const SUBJECTS = [
    { pattern: /gate|entrance|barrier/i, draw: gate },
    { pattern: /fence|perimeter|yard|container|quay/i, draw: fence },
    { pattern: /dock|loading|warehouse|bay|goods/i, draw: dock },
    { pattern: /reception|lobby|office|atrium|hall/i, draw: lobby },
    { pattern: /park|garage/i, draw: carPark },
    {
        pattern: /plant|fuel|tank|generator|pump|station|boiler|roof/i,
        draw: plant,
    },
    { pattern: /door|exit|store|room|stair/i, draw: door },
] as const
