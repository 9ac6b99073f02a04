# As a pupil on a running outing. Maestro can switch flight mode on Android only.
appId: org.outdoorlearning.app
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: sign-in.yaml
- assertVisible:
    id: help-button
- setAirplaneMode: enabled
- longPressOn:
    id: help-button
- assertVisible: Find an adult near you.*
- stopApp
- launchApp
- assertVisible: Help not sent yet
- setAirplaneMode: disabled
- extendedWaitUntil:
    visible: Help sent, the teacher is coming
    timeout: 30000
