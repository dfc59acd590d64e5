import { execFile } from 'node:child_process'
import path from 'node:path'
import { promisify } from 'node:util'

const SELF_SIGNED =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 -subj /CN=localhost'

/** Writes a self-signed certificate for localhost and its key into the folder, and gives their paths. */
export async function createCertificate(
    folder: string,
): Promise<{ cert: string; key: string }> {
    const cert = path.join(folder, 'cert.pem')
    const key = path.join(folder, 'key.pem')
    await promisify(execFile)('openssl', [
        ...SELF_SIGNED.split(' '),
        '-out',
        cert,
        '-keyout',
        key,
    ])
    return { cert, key }
}
