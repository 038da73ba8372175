<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="device_root" path="." />
        <exclude domain="device_file" path="." />
    </cloud-backup>
    <!-- Only these two. The mirror tells of the old phone's boots and rings, and is made afresh. -->
    <device-transfer>
        <!-- AsyncStorage writes under getDatabasePath, though its manual names the files folder. -->
        <include domain="database" path="." />
        <include domain="device_file" path="sounds/" />
    </device-transfer>
</data-extraction-rules>
