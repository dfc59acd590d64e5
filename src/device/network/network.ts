import type { AxiosAdapter } from 'axios'

export interface SocketHandlers {
    readonly onOpen: () => void
    readonly onText: (text: string) => void
    readonly onClose: (code: number) => void
}

export interface Socket {
    readonly send: (text: string) => void
    /** No handler is called after this. */
    readonly close: () => void
}

/** The HTTP and WebSocket transport to our server. */
export interface Network {
    readonly serverUrl: string
    /** Tells whether the device has a connection, now and at each change. It is a hint: requests are tried regardless. */
    readonly watch: (onChange: (connected: boolean) => void) => () => void
    readonly send: AxiosAdapter
    readonly openSocket: (path: string, handlers: SocketHandlers) => Socket
}
