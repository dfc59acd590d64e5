import type { WebSocket } from '@fastify/websocket'
import {
    type ServerFrame,
    SIGNED_OUT_CLOSE_CODE,
} from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'

const MAX_UNSENT_BYTES = 4 * 1024 * 1024
const CLOSE_TIMEOUT = 2 * SECOND

const CLOSE_CODES = {
    shuttingDown: 1001,
    brokeTheRules: 1008,
    roleChanged: 1012,
    tryAgain: 1013,
    signedOut: SIGNED_OUT_CLOSE_CODE,
}
export type CloseReason = keyof typeof CLOSE_CODES

export function encodeFrame(frame: ServerFrame): Buffer {
    return Buffer.from(JSON.stringify(frame))
}

/** The sending half of one socket. Events are buffered until the snapshot that they follow has been sent. */
export class ClientSocket {
    /** What the client's latest hello or heartbeat said. */
    isAway = false
    readonly #socket: WebSocket
    #buffered: Buffer[] | null = []
    #bufferedBytes = 0
    #latestSnapshotId = 0

    constructor(socket: WebSocket) {
        this.#socket = socket
    }

    get isOpen(): boolean {
        return this.#socket.readyState === this.#socket.OPEN
    }

    get isBuffering(): boolean {
        return this.#buffered !== null
    }

    /** Sends at once, ahead of anything buffered. */
    sendNow(frame: ServerFrame): void {
        if (this.#checkBackpressure()) this.#write(encodeFrame(frame))
    }

    sendEvent(event: Buffer): void {
        if (!this.#checkBackpressure()) return
        if (this.#buffered) {
            this.#buffered.push(event)
            this.#bufferedBytes += event.length
        } else this.#write(event)
    }

    /** Buffers events, reads a snapshot, sends it and then the events. A snapshot begun later replaces this one. */
    async sendSnapshot(read: () => Promise<ServerFrame>): Promise<void> {
        this.#buffered ??= []
        const buffered = this.#buffered
        const snapshotId = ++this.#latestSnapshotId
        const snapshot = await read()
        if (snapshotId !== this.#latestSnapshotId) return
        this.#buffered = null
        this.#bufferedBytes = 0
        this.sendNow(snapshot)
        for (const event of buffered) this.sendEvent(event)
    }

    close(reason: CloseReason): void {
        if (!this.isOpen) return
        this.#socket.close(CLOSE_CODES[reason], reason)
        setTimeout(() => {
            this.#socket.terminate()
        }, CLOSE_TIMEOUT).unref()
    }

    /** A client that is too slow to read is dropped, and gets a snapshot when it comes back. */
    #checkBackpressure(): boolean {
        if (
            this.#socket.bufferedAmount + this.#bufferedBytes >
            MAX_UNSENT_BYTES
        )
            this.#socket.terminate()
        return this.isOpen
    }

    #write(frame: Buffer): void {
        this.#socket.send(frame, { binary: false })
    }
}
