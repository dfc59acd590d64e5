import type {
    ClientFrame,
    FrameOf,
    ServerFrame,
} from '@wardline/domain/live/frames'

export type Push = FrameOf<
    'alert.created' | 'alert.updated' | 'thread.changed' | 'push.test'
>

/** Delivers notifications. Alerts reach the desk over the live socket, whichever gateway is used. */
export interface PushGateway {
    /** Starts delivery for the holder of this sign-in token. Null ends it. */
    readonly register: (token: string | null) => void
    readonly onReceive: (handler: (push: Push) => void) => () => void
    /** Resolves once the test has come back through `onReceive`, and rejects where it does not. */
    readonly sendTest: () => Promise<void>
}

/** The live socket, as far as a gateway needs it. */
export interface PushSocket {
    readonly onFrame: (handler: (frame: ServerFrame) => void) => () => void
    readonly send: (frame: ClientFrame) => void
}
