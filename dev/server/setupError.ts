/** Something that the person running a command must put right. */
export class SetupError extends Error {}

/** Ends the command on a `SetupError`, with its one line and no stack. */
export async function exitOnSetupError<Result>(
    work: () => Promise<Result> | Result,
): Promise<Result> {
    try {
        return await work()
    } catch (error) {
        if (!(error instanceof SetupError)) throw error
        console.error(error.message)
        return process.exit(1)
    }
}
