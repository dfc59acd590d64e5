import NetInfo from '@react-native-community/netinfo'
import axios from 'axios'
import type { Network } from './network'

export function createNetwork(serverUrl: string): Network {
    // Left alone, NetInfo probes a Google address. Our own requests already show whether the server can be reached.
    NetInfo.configure({
        reachabilityUrl: `${serverUrl}/health`,
        reachabilityShouldRun: () => false,
    })

    return {
        serverUrl,
        watch: (onChange) =>
            NetInfo.addEventListener(({ isConnected }) => {
                onChange(isConnected !== false)
            }),
        send: axios.getAdapter('xhr'),
        openSocket: (path, { onOpen, onText, onClose }) => {
            const socket = new WebSocket(
                serverUrl.replace(/^http/, 'ws') + path,
            )
            socket.onopen = onOpen
            socket.onmessage = ({ data }) => {
                onText(String(data))
            }
            socket.onclose = ({ code }) => {
                onClose(code)
            }
            return {
                send: (text) => {
                    if (socket.readyState === WebSocket.OPEN) socket.send(text)
                },
                close: () => {
                    Object.assign(socket, {
                        onopen: null,
                        onmessage: null,
                        onclose: null,
                    })
                    socket.close()
                },
            }
        },
    }
}
