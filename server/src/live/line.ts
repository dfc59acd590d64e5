import type { WebSocket } from '@fastify/websocket'
import {
    SIGNED_OUT_CLOSE_CODE,
    type ServerFrame,
} from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'

const MOST_UNSENT_BYTES = 4 * 1024 * 1024
const GOODBYE_WITHIN = 2 * SECOND

export const CLOSE_CODES = {
    shuttingDown: 1001,
    brokeTheRules: 1008,
    roleChanged: 1012,
    tryAgain: 1013,
    signedOut: SIGNED_OUT_CLOSE_CODE,
}
export type CloseReason = keyof typeof CLOSE_CODES

export function encode(frame: ServerFrame): Buffer {
    return Buffer.from(JSON.stringify(frame))
}

/** The sending half of one socket. Events are held back until the snapshot that they follow has gone. */
export class Line {
    readonly #socket: WebSocket
    #held: Buffer[] | null = []
    #heldBytes = 0
    #snapshotsBegun = 0

    constructor(socket: WebSocket) {
        this.#socket = socket
    }

    get isOpen(): boolean {
        return this.#socket.readyState === this.#socket.OPEN
    }

    get isHolding(): boolean {
        return this.#held !== null
    }

    /** Sends at once, past whatever is held. */
    say(frame: ServerFrame): void {
        if (this.#keepsUp()) this.#write(encode(frame))
    }

    deliver(event: Buffer): void {
        if (!this.#keepsUp()) return
        if (this.#held) {
            this.#held.push(event)
            this.#heldBytes += event.length
        } else this.#write(event)
    }

    /** Holds events, reads a snapshot, sends it and releases them. A snapshot begun later takes this one's place. */
    async sendSnapshot(read: () => Promise<ServerFrame>): Promise<void> {
        this.#held ??= []
        const held = this.#held
        const mine = ++this.#snapshotsBegun
        const snapshot = await read()
        if (mine !== this.#snapshotsBegun) return
        this.#held = null
        this.#heldBytes = 0
        this.say(snapshot)
        for (const event of held) this.deliver(event)
    }

    close(reason: CloseReason): void {
        if (!this.isOpen) return
        this.#socket.close(CLOSE_CODES[reason], reason)
        setTimeout(() => {
            this.#socket.terminate()
        }, GOODBYE_WITHIN).unref()
    }

    /** A client that is too slow to read is dropped, and gets a snapshot when it comes back. */
    #keepsUp(): boolean {
        if (this.#socket.bufferedAmount + this.#heldBytes > MOST_UNSENT_BYTES)
            this.#socket.terminate()
        return this.isOpen
    }

    #write(frame: Buffer): void {
        this.#socket.send(frame, { binary: false })
    }
}
