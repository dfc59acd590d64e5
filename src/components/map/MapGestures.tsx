import {
    type ComponentRef,
    type ReactNode,
    useEffect,
    useEffectEvent,
    useRef,
} from 'react'
import { Platform, View } from 'react-native'
import {
    GestureDetector,
    useCompetingGestures,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from 'react-native-gesture-handler'
import {
    type MapCamera,
    panCamera,
    type Pixel,
    type Viewport,
    zoomCamera,
} from './viewport'

const WHEEL_PIXELS_PER_LEVEL = 240

interface MapGesturesProps {
    readonly moveCamera: (move: (view: Viewport) => MapCamera) => void
    readonly onTap: (at: Pixel) => void
    readonly children: ReactNode
}

/** Drag, pinch, wheel and tap on the base map. */
export function MapGestures({
    moveCamera,
    onTap,
    children,
}: MapGesturesProps): ReactNode {
    const surface = useRef<ComponentRef<typeof View>>(null)
    const drag = usePanGesture({
        disableReanimated: true,
        averageTouches: true,
        onUpdate: ({ changeX, changeY }) => {
            moveCamera((view) => panCamera(view, { x: changeX, y: changeY }))
        },
    })
    const pinch = usePinchGesture({
        disableReanimated: true,
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            moveCamera((view) =>
                zoomCamera(view, Math.log2(scaleChange), {
                    x: focalX,
                    y: focalY,
                }),
            )
        },
    })
    const tap = useTapGesture({
        disableReanimated: true,
        onActivate: ({ x, y }) => {
            onTap({ x, y })
        },
    })
    const gesture = useCompetingGestures(
        useSimultaneousGestures(drag, pinch),
        tap,
    )

    const onWheel = useEffectEvent((event: WheelEvent) => {
        event.preventDefault()
        const { left, top } = (
            event.currentTarget as HTMLElement
        ).getBoundingClientRect()
        moveCamera((view) =>
            zoomCamera(view, -event.deltaY / WHEEL_PIXELS_PER_LEVEL, {
                x: event.clientX - left,
                y: event.clientY - top,
            }),
        )
    })

    // React listens to the wheel passively, which would scroll the page as well.
    useEffect(() => {
        if (Platform.OS !== 'web') return
        const element = surface.current as unknown as HTMLElement
        const listener = (event: WheelEvent): void => {
            onWheel(event)
        }
        element.addEventListener('wheel', listener, { passive: false })
        return () => {
            element.removeEventListener('wheel', listener)
        }
    }, [])

    return (
        <View ref={surface} className="absolute inset-0">
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={{ flex: 1 }}>
                    {children}
                </View>
            </GestureDetector>
        </View>
    )
}
