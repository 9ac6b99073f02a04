# The first step of every flow. It takes LOGIN and PASSWORD.
appId: org.outdoorlearning.app
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- setLocation:
    latitude: 35.0116
    longitude: 135.7681
- tapOn:
    text: E-mail or username
    index: 1
- inputText: ${LOGIN}
- tapOn:
    text: Password
    index: 1
- inputText: ${PASSWORD}
- pressKey: Enter
