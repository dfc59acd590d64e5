import sharp from 'sharp'
import { drawScene } from '../scenery/drawScene.ts'

export function drawPhoto(subject: string): Promise<Buffer> {
    return sharp(Buffer.from(drawScene(subject)))
        .jpeg({ quality: 70 })
        .toBuffer()
}
