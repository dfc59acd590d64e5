import { expect, jest, test } from '@jest/globals'
import { render, screen, userEvent } from '@testing-library/react-native'
import { AppTheme } from '../AppTheme'
import { TimeField } from './TimeField.web'

test('in a browser, text that is not a time stays in the field with the reason', async () => {
    jest.useFakeTimers()
    const onChange = jest.fn()
    await render(
        <AppTheme>
            <TimeField label="From" value="" onChange={onChange} />
        </AppTheme>,
    )

    await userEvent.type(await screen.findByLabelText('From'), '25:00')

    expect(screen.getByRole('alert')).toHaveTextContent(
        'Enter a time, such as 22:00 or 10 pm.',
    )
    expect(screen.getByLabelText('From')).toHaveDisplayValue('25:00')
    expect(onChange).not.toHaveBeenCalled()
})
