<resources>
    <string name="health_privacy_title">How Topset uses your health data</string>
    <string name="health_privacy_policy">Topset reads your weight, body fat and resting heart rate while the app is open, and stores them on your club’s server for your charts and goals. In the app, only you and your coach can see them. Topset never writes to Health Connect.\n\nTo stop syncing, turn Health Connect off under Profile, Connections. You can delete any imported value under Progress, Measurements.</string>
</resources>
