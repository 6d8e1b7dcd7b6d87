<!-- Android 9 to 11. One include leaves out all else, and a cloud backup lacks the flag. -->
<full-backup-content>
    <include domain="database" path="async-storage" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
