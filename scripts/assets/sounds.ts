const SAMPLES_PER_SECOND = 16_000
const HEADER_BYTES = 44
const MAX_SAMPLE = 0x7fff

/** Pressure from -1 to 1, that many seconds in. */
type Wave = (seconds: number) => number

/** 16-bit mono PCM, which loops without a gap in every player. */
function toWav(seconds: number, wave: Wave): Buffer {
    const samples = Math.round(seconds * SAMPLES_PER_SECOND)
    const file = Buffer.alloc(HEADER_BYTES + samples * 2)
    file.write('RIFF', 0)
    file.writeUInt32LE(file.length - 8, 4)
    file.write('WAVEfmt ', 8)
    file.writeUInt32LE(16, 16)
    file.writeUInt16LE(1, 20)
    file.writeUInt16LE(1, 22)
    file.writeUInt32LE(SAMPLES_PER_SECOND, 24)
    file.writeUInt32LE(SAMPLES_PER_SECOND * 2, 28)
    file.writeUInt16LE(2, 32)
    file.writeUInt16LE(16, 34)
    file.write('data', 36)
    file.writeUInt32LE(samples * 2, 40)
    for (let sample = 0; sample < samples; sample += 1) {
        const pressure = wave(sample / SAMPLES_PER_SECOND)
        file.writeInt16LE(
            Math.round(pressure * MAX_SAMPLE),
            HEADER_BYTES + sample * 2,
        )
    }
    return file
}

function sine(hertz: number, seconds: number): number {
    return Math.sin(2 * Math.PI * hertz * seconds)
}

/** A pulse at each pitch, and a rest. The overtones carry it through small speakers. */
function pulses(
    pitches: readonly number[],
    pulse: number,
    length = (pitches.length + 1) * pulse,
): Buffer {
    return toWav(length, (seconds) => {
        const pitch =
            pitches[Math.floor(seconds / pulse) % (pitches.length + 1)]
        if (pitch === undefined) return 0
        const into = seconds % pulse
        const swell = Math.min(1, into / 0.01, (pulse - into) / 0.03)
        return (
            swell *
            (0.65 * sine(pitch, into) +
                0.12 * sine(2 * pitch, into) +
                0.22 * sine(3 * pitch, into))
        )
    })
}

/** One bar to loop, or as many as fill these seconds. */
export function alarmSound(seconds?: number): Buffer {
    return pulses([988, 740, 988, 740], 0.25, seconds)
}

export function silence(): Buffer {
    return toWav(0.25, () => 0)
}

/** Slower, lower and falling, so that it is not taken for an emergency. */
export function warningSound(): Buffer {
    return pulses([659, 523, 392], 0.35)
}

/** Two rising bell notes. */
export function chimeSound(): Buffer {
    const strike = (pitch: number, into: number): number =>
        into < 0
            ? 0
            : Math.min(1, into / 0.005) *
              Math.exp(-9 * into) *
              (0.4 * sine(pitch, into) + 0.08 * sine(2 * pitch, into))
    return toWav(
        0.75,
        (seconds) => strike(784, seconds) + strike(1175, seconds - 0.14),
    )
}
