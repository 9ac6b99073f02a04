# As a pupil on a running outing.
appId: org.outdoorlearning.app
---
- runFlow: sign-in.yaml
- assertVisible: .*Location shared with your teachers.*
- tapOn:
    id: help-button
- assertNotVisible: Help sent, the teacher is coming
- longPressOn:
    id: help-button
- assertVisible: Help sent, the teacher is coming
