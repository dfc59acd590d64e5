/**
 * Runs in the frame that a browser prints. It is sent the file's name, and answers once the dialog has closed.
 * The server's content security policy allows it by its hash.
 */
export const PRINT_SCRIPT = `onmessage = ({ data, ports: [reply] }) => {
    document.title = data
    print()
    reply.postMessage(null)
}`
