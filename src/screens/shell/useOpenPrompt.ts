import { router, usePathname } from 'expo-router'
import { useEffect } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'
import { useServices } from '../../context/ServicesContext'
import { useIsSendingSos } from '../emergency/useHold'

/** Keeps a prompt's screen on top until it is answered, but never interrupts a patroller who is sending an SOS. */
export function useOpenPrompt(): void {
    const href = useStore(
        useServices().prompts.store,
        ({ prompt }) => prompt?.href,
    )
    const pathname = usePathname()
    const isSendingSos = useIsSendingSos()

    useEffect(() => {
        if (!href || href === pathname || isSendingSos) return
        Keyboard.dismiss()
        router.navigate(href)
    }, [href, pathname, isSendingSos])
}
