<!-- The sounds are looked up by name at run time, so resource shrinking sees no use of them. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/beep,@raw/click,@raw/loss" />
