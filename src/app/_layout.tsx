export { FaultScreen as ErrorBoundary } from '../screens/shell/FaultScreen'
export { Gatehouse as default } from '../screens/shell/Gatehouse'
