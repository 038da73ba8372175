import { type ReactNode, useEffect, useRef } from "react";

/** The webcam at its own pace, over the few frames that are read. */
export function LivePicture({ stream }: { stream: MediaStream }): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);
  return <video ref={video} autoPlay muted playsInline />;
}
