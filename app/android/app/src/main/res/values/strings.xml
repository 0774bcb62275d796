<resources>
    <string name="app_name">Multi Outlet POS</string>
</resources>
