# As the teacher, with a pupil's request open.
appId: org.outdoorlearning.app
---
- runFlow: sign-in.yaml
- assertVisible: .* needs help
- tapOn: Acknowledge
- assertVisible: Acknowledged
- tapOn: Resolve
- tapOn: Mark as resolved
- assertVisible: Resolved
