version: 2
updates:
  - package-ecosystem: npm
    directory: /
    schedule:
      interval: monthly
    groups:
      development:
        dependency-type: development
        update-types: [minor, patch]
      production:
        dependency-type: production
        update-types: [minor, patch]
    # The Expo SDK fixes these versions. Upgrade them together with `npx expo install --fix` in mobile/.
    ignore:
      - dependency-name: '*expo*'
      - dependency-name: '*react-native*'
      - dependency-name: react
      - dependency-name: react-dom
      - dependency-name: react-test-renderer
  - package-ecosystem: docker
    directory: /backend
    schedule:
      interval: monthly
