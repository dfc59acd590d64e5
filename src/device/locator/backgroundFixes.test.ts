import { expect, jest, test } from '@jest/globals'
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager'
import { onBackgroundFixes, TRACKING_TASK } from './backgroundFixes'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))

const runTask = (...times: number[]) =>
    ({
        error: null,
        data: {
            locations: times.map((timestamp) => ({
                timestamp,
                coords: { latitude: 51.5, longitude: 0, accuracy: 9 },
            })),
        },
    }) as TaskManagerTaskBody

test('fixes that come before the services wait for them in order, and keep the app running until stored', async () => {
    jest.useFakeTimers()
    const [name, task] = jest.mocked(defineTask).mock.calls[0]!
    expect(name).toBe(TRACKING_TASK)

    const finished = jest.fn()
    void Promise.all([task(runTask(1, 2)), task(runTask(3))]).then(finished)
    await jest.advanceTimersByTimeAsync(1000)

    const batches: number[][] = []
    onBackgroundFixes(async (fixes) => {
        batches.push(fixes.map(({ at }) => at))
        await new Promise((resolve) => setTimeout(resolve, 100))
    })
    await jest.advanceTimersByTimeAsync(99)
    expect(batches).toEqual([[1, 2], [3]])
    expect(finished).not.toHaveBeenCalled()
    await jest.advanceTimersByTimeAsync(1)
    expect(finished).toHaveBeenCalled()

    void task({
        data: null,
        error: { code: 0, message: 'Location unknown' },
    } as TaskManagerTaskBody)
    await jest.advanceTimersByTimeAsync(100)
    expect(batches).toEqual([[1, 2], [3], []])
})
